import Camera from 'lucide-react-native/icons/camera';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ScrollPage } from '../ui/Page';
import { PageHeader } from '../ui/PageHeader';
import { ThemedText } from '../ui/ThemedText';

const TOPICS = [
  {
    icon: Camera,
    title: 'Video never leaves your phone',
    text: 'Each camera frame is read on the phone and then dropped. No picture or joint position is stored or sent, and the microphone is never used.',
  },
  {
    icon: Smartphone,
    title: 'As a guest, nothing is sent',
    text: 'Your sessions and settings stay on this phone, in its own backups, and in any CSV file that you export. There are no ads and no analytics.',
  },
  {
    icon: CloudUpload,
    title: 'If you sign in',
    text: 'Upcount sends its server, on Google Firebase, your e-mail address, nickname and Anonymous choice, and each saved session: its type, date, times, side and rep count, each rep’s timing and angles, and why any attempt didn’t count. Your address also goes to the mail server that sends your code. Your IP address appears in the server’s request logs. A scrambled form of both addresses is kept for up to two days, to limit code requests.',
  },
  {
    icon: Users,
    title: 'What other athletes see',
    text: 'Your rank, your result, and your nickname or anonymous label. Nothing else.',
  },
  {
    icon: Trash,
    title: 'Deleting your account',
    text: 'Delete account, in Profile, removes your address, nickname, sessions and leaderboard entries from the server. You choose whether your sessions stay on this phone.',
  },
];

export function PrivacyScreen() {
  return (
    <ScrollPage>
      <PageHeader title="Privacy" hasBackButton />
      {TOPICS.map(({ icon, title, text }) => (
        <Card key={title}>
          <View style={styles.header}>
            <IconTile icon={icon} />
            <ThemedText role="heading" variant="label" style={styles.title}>
              {title}
            </ThemedText>
          </View>
          <ThemedText color="textMuted">{text}</ThemedText>
        </Card>
      ))}
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
