/** An integer count of kopecks. Roubles exist only on the wire and on screen. */
export type Kopecks = number;

export function convertToKopecks(roubles: number): Kopecks {
  return Math.round(roubles * 100);
}

export function convertToRoubles(kopecks: Kopecks): number {
  return kopecks / 100;
}

export function sumLineTotals(lines: readonly { price: Kopecks; qty: number }[]): Kopecks {
  return lines.reduce((total, line) => total + line.price * line.qty, 0);
}
