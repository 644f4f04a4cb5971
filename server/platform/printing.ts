import { MAX_PAGE_SIZE, type Page } from '#domain/fields';

/** Prints every page of a list, or `none`. */
export async function printAll<T>(
  read: (query: { limit: number; cursor?: string }) => Promise<Page<T>>,
  describe: (item: T) => string,
  none: string,
): Promise<void> {
  let page = await read({ limit: MAX_PAGE_SIZE });
  if (page.items.length === 0) console.log(none);
  for (;;) {
    for (const item of page.items) console.log(describe(item));
    if (!page.nextCursor) return;
    page = await read({ limit: MAX_PAGE_SIZE, cursor: page.nextCursor });
  }
}

/** What people typed goes to a terminal, where control characters would act. */
export const printable = (text: string): string => text.replace(/\p{Cc}+/gu, ' ');
