export const createPlayer = () => ({});
