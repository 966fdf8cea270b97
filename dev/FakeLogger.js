export class FakeLogger {
  errors = [];

  logError = (error) => {
    this.errors.push(error);
  };
}
