export function createScriptFakes() {
  return { display: { startPresenting: jest.fn(), stopPresenting: jest.fn() } };
}
