import { Modal, ScrollView, View } from 'react-native';

import { useAppStore } from '@/state/appContext';
import { fixedColors, radii, spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/useColors';

import { Button } from './Button';
import { ThemedText } from './ThemedText';

/** Renders the dialog store's open dialog. Mounted once, at the root. */
export function DialogOutlet() {
  const styles = useStyles();
  const dialog = useAppStore('dialog', (state) => state.dialog);
  const closeDialog = useAppStore('dialog', (state) => state.closeDialog);
  if (!dialog) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={dialog.title}
      onRequestClose={() => closeDialog(null)}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.container} bounces={false}>
        <View style={styles.dialog} onAccessibilityEscape={() => closeDialog(null)}>
          <ThemedText role="heading" variant="subheading" align="center">
            {dialog.title}
          </ThemedText>
          <ThemedText color="textMuted" align="center" style={styles.message}>
            {dialog.message}
          </ThemedText>
          {dialog.actions.map((action) => (
            <Button
              key={action.id}
              label={action.label}
              variant={action.isDestructive ? 'danger' : 'primary'}
              onPress={() => closeDialog(action.id)}
            />
          ))}
          <Button
            label={dialog.dismissLabel}
            variant="secondary"
            onPress={() => closeDialog(null)}
          />
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { backgroundColor: fixedColors.scrim },
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: spacing.xs,
    padding: spacing.xl,
    borderRadius: radii.dialog,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.surface,
  },
  message: { marginBottom: spacing.sm },
}));
