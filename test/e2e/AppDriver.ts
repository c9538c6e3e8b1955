import { readFileSync } from "node:fs";

import { expect, type Page } from "@playwright/test";
import { createInstance } from "i18next";

import { API_URL } from "./environment";

declare const leemark: any;

export const SOUTHSEA = { lat: 50.7785, lon: -1.0877 };

/** expo-localization reads `hourCycle` from a formatter without an hour field, which omits it. */
function reportHourCycle() {
  const { prototype } = Intl.DateTimeFormat;
  const { resolvedOptions } = prototype;
  const { hourCycle } = Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions();
  prototype.resolvedOptions = function () {
    return { hourCycle, ...resolvedOptions.call(this) };
  };
}

/** Drives one phone: a page with the dev entry point, whose actions are in dev/devActions.ts. */
export class AppDriver {
  pageErrors: Error[] = [];
  private accessToken = "";
  private translator = createInstance();

  constructor(
    readonly page: Page,
    private options: { language: string; theme: string },
  ) {
    const lng = options.language === "pt" ? "pt-PT" : options.language;
    void this.translator.init({ lng, initAsync: false, resources: {} });
    page.on("pageerror", (error) => this.pageErrors.push(error));
  }

  /** Opens a fresh installation. */
  async launch() {
    await this.page.addInitScript((url) => localStorage.setItem("apiUrl", url), API_URL);
    await this.page.addInitScript(reportHourCycle);
    // A development server's hot reloads would restart the app during a test.
    await this.page.routeWebSocket(/\/(hot|message)$/, () => {});
    await this.page.goto("/");
    await this.waitUntilStarted();
    await this.page.evaluate(({ language, theme }) => {
      leemark.setLanguage(language);
      leemark.setThemeChoice(theme);
    }, this.options);
  }

  async restart() {
    await this.page.goto("/");
    await this.waitUntilStarted();
  }

  /** Skips onboarding with a new account. Returns `{ access, refresh, user, area }`. */
  async signIn({ tier = "free", lat = SOUTHSEA.lat, lon = SOUTHSEA.lon } = {}) {
    await this.moveTo(lat, lon);
    const account = await this.page.evaluate(
      (args) => leemark.signInAsNewAccount(args.tier, args.lat, args.lon),
      { tier, lat, lon },
    );
    this.accessToken = account.access;
    await expect(this.page.getByRole("tablist").last()).toBeVisible();
    return account;
  }

  async openRoute(path: string) {
    await this.page.evaluate((href) => leemark.router.navigate(href), path);
  }

  async setAirplaneMode(isOn: boolean) {
    await this.page.evaluate((value) => leemark.setAirplaneMode(value), isOn);
  }

  /** Sets the clock of the app, and of the server for this app's requests. */
  async setTime(isoTime: string) {
    await this.page.evaluate((ms) => leemark.setClockOffset(ms), Date.parse(isoTime) - Date.now());
  }

  async advanceClock(durationMs: number) {
    await this.page.evaluate((ms) => leemark.advanceClock(ms), durationMs);
  }

  async moveTo(lat: number, lon: number) {
    await this.page.evaluate((to) => leemark.services.location.moveTo(to.lat, to.lon), {
      lat,
      lon,
    });
  }

  /** Calls the API as the signed-in account and returns the JSON body. */
  async callApi(method: string, path: string, data?: unknown) {
    const headers = this.accessToken ? { Authorization: `Bearer ${this.accessToken}` } : undefined;
    const response = await this.page.request.fetch(API_URL + path, { method, data, headers });
    await expect(response).toBeOK();
    return response.status() === 204 ? null : response.json();
  }

  /** Returns the text of `namespace:key` in this phone's language. */
  translate(key: string, params: Record<string, unknown> = {}): string {
    const { language } = this.options;
    const [namespace] = key.split(":");
    const directory = namespace === "common" ? "i18n" : namespace;
    const texts = JSON.parse(readFileSync(`src/${directory}/locales/${language}.json`, "utf8"));
    this.translator.addResourceBundle(this.translator.language, namespace, texts);
    return this.translator.t(key, { ...params, interpolation: { escapeValue: false } });
  }

  /** Screens lower in the stack stay in the page, hidden, so this keeps visible matches only. */
  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole("button", { name, exact: true });
  }

  private async waitUntilStarted() {
    await this.page.waitForFunction("globalThis.leemark", null, { timeout: 60_000 });
  }
}
