export const RecordButton = () => null;
