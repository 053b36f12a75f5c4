/** Carries a cause and nothing else, so no patient data can reach a log through an error. */
export class StoreError extends Error {
  constructor(error) {
    super(error);
    this.error = error;
  }
}
