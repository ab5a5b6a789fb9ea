import type { Locator, Page } from 'playwright-core';

import type { PoseFrame } from '../../src/types';

const ANIMATION_DURATION_MS = 500;
const LAYOUT_PASS_COUNT = 4;
const ANIMATION_FRAME_MS = 16;
const SWIPE_DISTANCE = 140;
/** Includes the dependency bundling of a cold preview server. */
const LAUNCH_TIMEOUT_MS = 120_000;

/** Operates the preview as a user does, on a clock that advances only on request. */
export class AppDriver {
  readonly page: Page;
  /** Console errors, uncaught exceptions and requests to a host other than loopback. */
  readonly problems: string[] = [];

  constructor(page: Page) {
    this.page = page;
    page.on('pageerror', error => this.problems.push(error.message));
    page.on('console', message => message.type() === 'error' && this.problems.push(message.text()));
    page.on('request', request => {
      const { hostname } = new URL(request.url());
      if (hostname !== '' && hostname !== '127.0.0.1') {
        this.problems.push(`Request to ${request.url()}`);
      }
    });
  }

  async stopClock(time: Date): Promise<void> {
    await this.page.clock.install({ time: time.getTime() - LAUNCH_TIMEOUT_MS });
    await this.page.clock.pauseAt(time);
  }

  async openUrl(url: string): Promise<void> {
    await this.page.goto(url, { timeout: LAUNCH_TIMEOUT_MS });
    await this.page.locator('#splash').waitFor({ state: 'hidden', timeout: LAUNCH_TIMEOUT_MS });
    await this.finishAnimations();
  }

  /** `onLayout` needs both a rendered frame and a timer, once for each level of nesting. */
  async finishLayout(): Promise<void> {
    for (let pass = 0; pass < LAYOUT_PASS_COUNT; pass++) {
      await this.page.evaluate(async () => {
        await document.fonts.ready;
        await document.body.animate([], 1).finished;
      });
      await this.page.clock.runFor(ANIMATION_FRAME_MS);
    }
  }

  async finishAnimations(): Promise<void> {
    await this.finishLayout();
    await this.page.clock.fastForward(ANIMATION_DURATION_MS);
    await this.page.clock.runFor(ANIMATION_FRAME_MS);
  }

  getControl(
    name: string | RegExp,
    role: 'button' | 'radio' | 'switch' | 'tab' = 'button',
  ): Locator {
    return this.page.getByRole(role, { name, exact: true }).first();
  }

  async pressControl(...query: Parameters<AppDriver['getControl']>): Promise<void> {
    await this.getControl(...query).click();
    await this.finishAnimations();
  }

  async openTab(name: string): Promise<void> {
    await this.pressControl(new RegExp(name), 'tab');
  }

  async typeText(fieldName: string, text: string): Promise<void> {
    await this.page.getByRole('textbox', { name: fieldName, exact: true }).fill(text);
    await this.finishLayout();
  }

  async swipeLeft(name: string | RegExp): Promise<void> {
    const { mouse } = this.page;
    const { x, y, width, height } = await this.getControl(name).evaluate(element =>
      element.getBoundingClientRect(),
    );
    const start = { x: x + width * 0.8, y: y + height / 2 };
    await mouse.move(start.x, start.y);
    await mouse.down();
    await mouse.move(start.x - SWIPE_DISTANCE, start.y, { steps: 8 });
    await this.page.clock.runFor(ANIMATION_DURATION_MS);
    await mouse.up();
    await this.page.clock.runFor(ANIMATION_DURATION_MS);
  }

  /** Emits `frames` and advances the clock past them. `followingFrames` remain in the script. */
  async playFrames(
    frames: readonly PoseFrame[],
    followingFrames: readonly PoseFrame[] = [],
  ): Promise<void> {
    const frameIntervalMs = await this.page.evaluate(json => {
      window.services.poseSource.playFrames(JSON.parse(json));
      return window.services.poseSource.frameIntervalMs;
    }, JSON.stringify([...frames, ...followingFrames]));
    await this.page.clock.runFor(frames.length * frameIntervalMs);
  }
}
