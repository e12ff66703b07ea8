import { isSecure, parseAddress } from '@daisy-player/daisy-online';
import * as z from 'zod/mini';
import { t } from '@/i18n';

export const SERVICE_FIELDS = ['name', 'url', 'username', 'password'] as const;

export type ServiceFields = Record<(typeof SERVICE_FIELDS)[number], string>;

/** A saved password is kept only while the address stays on its host, so that it is never sent to another. */
function schemaFor(keepsPassword: boolean) {
  const filled = (message: string) => z.string().check(z.trim(), z.minLength(1, message));
  return z.object({
    name: filled(t('online.form.needsName')),
    url: z.string().check(
      z.trim(),
      z.refine((url) => parseAddress(url) !== null, { error: t('online.form.needsUrl'), abort: true }),
      z.refine((url) => isSecure(new URL(url)), t('online.form.needsHttps')),
    ),
    username: filled(t('online.form.needsUsername')),
    password: keepsPassword ? z.string() : z.string().check(z.minLength(1, t('online.form.needsPassword'))),
  });
}

/** `savedUrl` is the address that the saved password belongs to, if there is one. */
export function checkServiceForm(
  fields: ServiceFields,
  savedUrl: string | null,
): { fields: ServiceFields } | { errors: Partial<ServiceFields> } {
  const sameHost = savedUrl !== null && parseAddress(fields.url.trim())?.origin === parseAddress(savedUrl)?.origin;
  const result = schemaFor(sameHost).safeParse(fields);
  if (result.success) return { fields: result.data };
  return { errors: Object.fromEntries(result.error.issues.map(({ path, message }) => [path[0], message])) };
}
