import { useState } from 'react';
import { t } from '@/i18n';
import { announce, explainFailure } from '@/stores/announcer';
import { savedPasswordUrl, saveService, testLogOn, useServices } from '@/stores/onlineServices';
import { checkServiceForm, SERVICE_FIELDS, type ServiceFields } from '@/utils/serviceForm';

/** A service is saved even if its logon fails, and the form then goes on as an edit of it. */
export function useServiceForm(serviceId: string | undefined) {
  const [service, setService] = useState(() => useServices.getState().services?.find(({ id }) => id === serviceId));
  const { name = '', url = '', username = '' } = service ?? {};
  const [saved, setSaved] = useState<ServiceFields>({ name, url, username, password: '' });
  const [fields, setFields] = useState(saved);
  const [errors, setErrors] = useState<Partial<ServiceFields>>({});
  const [busy, setBusy] = useState(false);

  /** Resolves with whether the service is saved and connected. */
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
    try {
      await testLogOn(stored);
      return true;
    } catch (error) {
      announce(t('online.form.savedBut', { reason: explainFailure(error) }));
      return false;
    }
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
