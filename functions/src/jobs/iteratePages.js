const PAGE_SIZE = 100;

/** Yields the snapshots of `query`, one page at a time. */
export async function* iteratePages(query) {
  let pageQuery = query.limit(PAGE_SIZE);
  while (true) {
    const { docs } = await pageQuery.get();
    if (docs.length > 0) yield docs;
    if (docs.length < PAGE_SIZE) return;
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}
