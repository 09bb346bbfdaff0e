import type { Page } from '@playwright/test';

/** Messages that come from the test browser's configuration, not from the app. */
const ENVIRONMENT_PATTERNS = [/GL Driver Message/, /Reduced motion setting is enabled/];

/** Collects a page's warnings, errors and uncaught exceptions. */
export class ConsoleMonitor {
  private readonly messages: string[] = [];
  private readonly allowedPatterns = [...ENVIRONMENT_PATTERNS];

  constructor(page: Page) {
    page.on('pageerror', (error) => this.messages.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (!['warning', 'error'].includes(message.type())) return;
      this.messages.push(`${message.text()} (${message.location().url})`);
    });
  }

  /** Declares that the test provokes messages that match `pattern`. */
  allow(pattern: RegExp): void {
    this.allowedPatterns.push(pattern);
  }

  listUnexpectedMessages(): string[] {
    return this.messages.filter(
      (text) => !this.allowedPatterns.some((pattern) => pattern.test(text)),
    );
  }
}
