import type { Route } from '@playwright/test';
import type { Phone } from './phone';

/** Presses the first button whose name contains `name`. */
export function pressButton(phone: Phone, name: string | RegExp) {
  return phone.getByRole('button', { name }).first().click();
}

export function pressExactButton(phone: Phone, name: string) {
  return phone.getByRole('button', { name, exact: true }).first().click();
}

export function openTab(phone: Phone, name: string) {
  return phone.getByRole('tab', { name }).last().click();
}

export function selectOption(phone: Phone, name: string) {
  return phone.getByRole('radio', { name }).first().click();
}

/** Leaves the requests that match `url` unanswered until `failRequests`. */
export async function holdRequests(phone: Phone, url: string) {
  const heldRoutes: Route[] = [];
  await phone.route(url, route => heldRoutes.push(route));
  return {
    failRequests: () =>
      Promise.all(heldRoutes.splice(0).map(route => refuseRoute(route, 429))),
  };
}

export function refuseRoute(route: Route, status: number, code?: string) {
  return route.fulfill({
    status,
    json: { code },
    headers: { 'access-control-allow-origin': '*' },
  });
}
