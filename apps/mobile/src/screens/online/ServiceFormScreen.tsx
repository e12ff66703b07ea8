import { useHeaderHeight } from '@react-navigation/elements';
import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, type TextInputProps } from 'react-native';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Screen } from '@/components/Screen';
import { Scroller } from '@/components/Scroller';
import { useServiceForm } from '@/hooks/useServiceForm';
import { themed } from '@/hooks/useTheme';
import type { ScreenProps } from '@/navigation/routes';
import { announce, attempt, noteSceneChange } from '@/stores/announcer';
import { showDialog } from '@/stores/dialogs';
import { SERVICE_FIELDS, type ServiceFields } from '@/utils/serviceForm';
import { Notice } from './Notice';

const EXACT = { autoCapitalize: 'none', autoCorrect: false } as const;

const KEYBOARDS: Record<keyof ServiceFields, TextInputProps> = {
  name: { autoCapitalize: 'words' },
  url: { ...EXACT, keyboardType: 'url' },
  username: { ...EXACT, autoComplete: 'username' },
  password: { ...EXACT, autoComplete: 'current-password', secureTextEntry: true },
};

export function ServiceFormScreen({ navigation, route }: ScreenProps<'ServiceForm'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const headerHeight = useHeaderHeight();
  const form = useServiceForm(route.params.serviceId, navigation.isFocused);

  usePreventRemove(form.unsaved, ({ data }) => {
    const discard = { label: t('online.form.discard'), hint: t('online.form.discardHint'), destructive: true };
    showDialog({
      title: t('online.form.discardTitle'),
      items: [{ ...discard, onPress: () => navigation.dispatch(data.action) }],
    });
  });

  async function save() {
    if (!(await form.submit())) return;
    noteSceneChange();
    navigation.goBack();
    announce(t('online.status.ok'));
  }

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={headerHeight} style={styles.room}>
        <Scroller>
          {SERVICE_FIELDS.map((field) => (
            <Field
              key={field}
              {...KEYBOARDS[field]}
              label={t(`online.form.${field}`)}
              hint={t(
                field === 'password' && form.isEdit ? 'online.form.keptPasswordHint' : `online.form.${field}Hint`,
              )}
              error={form.errors[field]}
              value={form.fields[field]}
              onChangeText={(text) => form.change(field, text)}
              onSubmitEditing={field === 'password' ? () => attempt(save()) : undefined}
            />
          ))}
          <Button
            look="primary"
            label={t('common.save')}
            hint={t('online.form.saveHint')}
            onPress={() => attempt(save())}
          />
          <Notice />
        </Scroller>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const useStyles = themed(() => ({ room: { flex: 1 } }));
