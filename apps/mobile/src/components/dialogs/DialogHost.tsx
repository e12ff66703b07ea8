import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { togglePlaying } from '@/actions/player';
import { FocusScopeContext, useFocusScope } from '@/hooks/useFocusScope';
import { themed } from '@/hooks/useTheme';
import { gestureProps } from '@/services/accessibility/screenReader';
import { closeDialog, useDialogs, type Dialog } from '@/stores/dialogs';
import { COLUMN, RADIUS, SPACE } from '@/utils/theme';
import { Button } from '../Button';
import { Group } from '../Group';
import { Heading } from '../Heading';
import { ReadingSwitchRow } from '../ReadingSwitchRow';
import { MenuBody } from './MenuBody';
import { PromptBody } from './PromptBody';
import { TouchShield } from './TouchShield';

/** The longest time between the two taps of a double tap. */
const DOUBLE_TAP_MS = 400;

function cancel(dialog: Dialog): void {
  closeDialog(dialog.id);
  dialog.onCancel?.();
}

export function DialogHost() {
  const dialog = useDialogs((state) => state.queue[0]);
  const changing = useDialogs((state) => state.changing);
  // The time counts from when the change is drawn, which on a busy phone is well after it was asked for.
  useEffect(() => {
    if (!changing) return;
    const timer = setTimeout(() => useDialogs.setState({ changing: false }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [dialog, changing]);

  // A modal takes a moment to appear, so the screen has a shield of its own.
  return (
    <>
      <TouchShield />
      {dialog && <DialogModal dialog={dialog} />}
    </>
  );
}

/** One modal serves every dialog in turn, because iOS will not present one while another is leaving. */
function DialogModal({ dialog }: { dialog: Dialog }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={dialog.title}
      onRequestClose={() => cancel(dialog)}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.room, { marginTop: top, marginBottom: bottom }]}>
          <Sheet key={dialog.id} dialog={dialog} />
        </View>
      </KeyboardAvoidingView>
      <TouchShield />
    </Modal>
  );
}

function Sheet({ dialog }: { dialog: Dialog }) {
  const { t } = useTranslation();
  const styles = useStyles();
  // A prompt's field takes the focus itself, along with the keyboard.
  const scope = useFocusScope(!('field' in dialog));
  const exit = 'switches' in dialog ? 'done' : 'cancel';
  const close = () => closeDialog(dialog.id);
  return (
    <FocusScopeContext value={scope}>
      <View style={styles.sheet} {...gestureProps({ onToggle: togglePlaying, onEscape: () => cancel(dialog) })}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
          <Heading title={dialog.title} message={dialog.message} autoFocus={dialog.message !== undefined} />
          {'items' in dialog && <MenuBody menu={dialog} close={close} />}
          {'field' in dialog && <PromptBody prompt={dialog} close={close} />}
          {'switches' in dialog && (
            <Group>
              {dialog.switches.map((name, index) => (
                <ReadingSwitchRow key={name} name={name} autoFocus={index === 0} />
              ))}
            </Group>
          )}
        </ScrollView>
        <Button
          label={t(`common.${exit}`)}
          hint={t(`common.${exit}Hint`)}
          onPress={() => cancel(dialog)}
          style={styles.cancel}
        />
      </View>
    </FocusScopeContext>
  );
}

const useStyles = themed((palette) => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  room: { flex: 1, justifyContent: 'center', padding: SPACE.md },
  sheet: {
    ...COLUMN,
    maxHeight: '100%',
    borderWidth: 1,
    borderColor: palette.divider,
    borderRadius: RADIUS.xl,
    backgroundColor: palette.background,
  },
  body: { gap: SPACE.md, padding: SPACE.md, paddingBottom: SPACE.xs },
  cancel: { margin: SPACE.md, marginTop: SPACE.xs },
}));
