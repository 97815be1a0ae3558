import type { Page } from '@playwright/test';

/** Collects a page's uncaught exceptions and console errors. */
export class BrowserErrorLog {
  private readonly pageErrors: string[] = [];
  private readonly consoleErrors: string[] = [];
  private readonly allowedPatterns: RegExp[] = [];

  constructor(page: Page) {
    page.on('pageerror', (error) => this.pageErrors.push(error.stack || error.message));
    page.on('console', (message) => {
      if (message.type() !== 'error') return;
      this.consoleErrors.push(`${message.location().url} ${message.text()}`);
    });
  }

  /** Chromium logs each failed request. `pattern` is tested against "<url> <message>". */
  allowConsoleError(pattern: RegExp): void {
    this.allowedPatterns.push(pattern);
  }

  listUnexpectedErrors(): string[] {
    const isAllowed = (error: string) =>
      this.allowedPatterns.some((pattern) => pattern.test(error));
    return [...this.pageErrors, ...this.consoleErrors.filter((error) => !isAllowed(error))];
  }
}
