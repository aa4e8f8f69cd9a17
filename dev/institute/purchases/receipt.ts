/** What the fake store signs, and the stand-in institute accepts. */
export function receiptFor(transactionId: string, productId: string): string {
  return `signed:${productId}:${transactionId}`;
}
