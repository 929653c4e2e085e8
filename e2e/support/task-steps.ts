import { expect } from '@playwright/test';
import type { TFunction } from 'i18next';
import { i18n } from '../../src/i18n/i18n';
import type { Phone } from './phone';

export async function openTask(phone: Phone, title: string) {
  await phone.getByRole('button', { name: title }).first().click();
}

export async function takePhotos(
  phone: Phone,
  count: number,
  t: TFunction = i18n.t,
) {
  for (let position = 1; position <= count; position += 1) {
    await phone
      .getByRole('button', { name: t('tasks.proof.takePhoto', { position }) })
      .click();
    await expect(
      phone.getByRole('button', {
        name: t('tasks.proof.removePhoto', { position }),
      }),
    ).toBeVisible();
  }
}
