/** Holds the next call of service[methodName]. Returns the function that resolves it. */
export function deferNextCall(service, methodName) {
  let resolveCall;
  const response = new Promise((resolve) => (resolveCall = resolve));
  jest.spyOn(service, methodName).mockReturnValueOnce(response);
  return resolveCall;
}
