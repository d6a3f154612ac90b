/** A phone has no title bar. */
export function usePageTitle(_title: string, _inView: boolean): void {}
