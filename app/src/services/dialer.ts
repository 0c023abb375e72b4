export interface Dialer {
  /** Opens the system dialer; rejects when the device cannot call. */
  openDialer(telUrl: string): Promise<void>;
}
