/** Call once in a jest file. Resources passed to the returned function stop after each test. */
export function registerCleanup() {
  const resources: { stop(): Promise<void> }[] = [];
  afterEach(async () => {
    for (const resource of resources.splice(0).reverse()) await resource.stop();
  });
  return async function stopAfterTest<Resource extends { stop(): Promise<void> }>(
    starting: Promise<Resource>,
  ) {
    const resource = await starting;
    resources.push(resource);
    return resource;
  };
}
