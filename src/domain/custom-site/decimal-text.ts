const GROUPED_NUMBER = /^[1-9]\d{0,2}([, ])\d{3}(\1\d{3})*(\.\d+)?$/;
const DECIMAL_NUMBER = /^(\d+\.?|\d*[.,]\d+)$/;

/** "10,00" and "1,5000" may be mistyped thousands. "1,5" and "0,25" can only be decimals. */
export function hasAmbiguousComma(text: string): boolean {
  return /^[1-9]\d*,\d{2,}$/.test(text) && !GROUPED_NUMBER.test(text);
}

/** The possible values of `text`, the Australian reading first: "1,500" is 1500, then 1.500. */
export function listReadings(text: string): string[] {
  const readings: string[] = [];
  if (GROUPED_NUMBER.test(text)) readings.push(text.replace(/[, ]/g, ''));
  if (DECIMAL_NUMBER.test(text)) readings.push(text.replace(',', '.'));
  return readings;
}

/** Scales by 10^`exponent` exactly. Multiplying would make 1.005 kW into 1004.9999999999999 W. */
export function scaleDecimal(decimalText: string, exponent: number): number {
  return Number(`${decimalText}e${exponent}`);
}

/** The shortest decimal text that parses back to `value`: "0.0000001", never "1e-7". */
export function formatExactDecimal(value: number): string {
  return String(value).replace(
    /(\d)\.?(\d*)e-(\d+)/,
    (_, firstDigit: string, otherDigits: string, exponent: string) =>
      `0.${'0'.repeat(Number(exponent) - 1)}${firstDigit}${otherDigits}`,
  );
}

/** The decimal text of `value` / 1000, with no rounding error. `value` must not be negative. */
export function formatThousands(value: number): string {
  const [integerDigits = '', fractionDigits = ''] = formatExactDecimal(value).split('.');
  const digits = integerDigits.padStart(4, '0');
  return `${digits.slice(0, -3)}.${digits.slice(-3)}${fractionDigits}`.replace(/\.?0*$/, '');
}
