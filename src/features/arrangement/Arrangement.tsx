export const Arrangement = () => null;
