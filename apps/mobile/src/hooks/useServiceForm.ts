import { useState } from 'react';
import { savedPasswordUrl, saveService, testLogOn } from '@/actions/online/services';
import { t } from '@/i18n';
import { announce, explainFailure } from '@/stores/announcer';
import { findService } from '@/stores/onlineServices';
import { checkServiceForm, SERVICE_FIELDS, type ServiceFields } from '@/utils/serviceForm';

/** A service is saved even if its logon fails, and the form then goes on as an edit of it. */
export function useServiceForm(serviceId: string | undefined, isShown: () => boolean) {
  const [service, setService] = useState(() => findService(serviceId));
  const { name = '', url = '', username = '' } = service ?? {};
  const [saved, setSaved] = useState<ServiceFields>({ name, url, username, password: '' });
  const [fields, setFields] = useState(saved);
  const [errors, setErrors] = useState<Partial<ServiceFields>>({});
  const [busy, setBusy] = useState(false);

  /** Resolves with whether the service is saved and connected. A listener who has left the form hears nothing of it. */
  async function submit(): Promise<boolean> {
    const checked = checkServiceForm(fields, await savedPasswordUrl(service));
    setErrors('errors' in checked ? checked.errors : {});
    if ('errors' in checked) {
      announce(Object.values(checked.errors).join('. '));
      return false;
    }
    const stored = await saveService(checked.fields, service?.id);
    setService(stored);
    setSaved(fields);
    announce(t('online.form.testing'));
    const reason = await testLogOn(stored).then(() => null, explainFailure);
    if (!isShown()) return false;
    if (reason) announce(t('online.form.savedBut', { reason }));
    return !reason;
  }

  return {
    fields,
    errors,
    isEdit: service !== undefined,
    unsaved: SERVICE_FIELDS.some((field) => fields[field] !== saved[field]),
    change: (field: keyof ServiceFields, value: string) => setFields((before) => ({ ...before, [field]: value })),
    async submit() {
      if (busy) return false;
      setBusy(true);
      return submit().finally(() => setBusy(false));
    },
  };
}
