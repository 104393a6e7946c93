import type { Patient } from '@tele/contract/patients';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement } from 'react';
import { StatusBar, View } from 'react-native';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/language';
import { IconButton } from '../../ui/IconButton';
import { createStylesHook } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { PatientBand } from '../patients/PatientBand';

/** The patient's identity is also the title, which leaves the rest of the screen to the image. */
export function ViewerHeader(props: { patient: Patient; onBack: () => void }): ReactElement {
  const styles = useStyles();
  const { back } = useStrings(commonStrings);
  return (
    <View style={styles.header}>
      <StatusBar barStyle="light-content" />
      <IconButton label={back} icon={ArrowLeft} onPress={props.onBack} />
      <View role="heading" style={styles.identity}>
        <PatientBand patient={props.patient} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm,
    backgroundColor: colors.accentSurface,
  },
  identity: { flex: 1 },
}));
