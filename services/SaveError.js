/** A change that was not stored. It carries a code alone, so no patient data can reach a log. */
export class SaveError extends Error {
  constructor(code) {
    super(code);
    this.code = code;
  }
}
