/**
 * Holds a value within limits. NaN gives `min`, so that a bad reading can never lodge in an effect or a remix.
 * It stands in config, the one folder that components, rules and the engine may all import.
 */
export function clamp(value: number, min: number, max: number): number {
  'worklet';
  const raised = value > min ? value : min;
  return raised < max ? raised : max;
}
