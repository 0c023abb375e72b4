export function AnaloguesScreen(): null {
  return null;
}
