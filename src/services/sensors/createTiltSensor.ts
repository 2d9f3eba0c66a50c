export const createTiltSensor = () => ({});
