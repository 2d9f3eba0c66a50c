export const createOnline = () => ({});
