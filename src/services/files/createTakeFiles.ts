export const createTakeFiles = () => ({});
