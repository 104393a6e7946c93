import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useStrings } from '../../i18n/language';
import { useAppNavigation, type ScreenProps, type TabProps } from '../../runtime/navigation';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { SplitView } from '../../ui/SplitView';
import { useIsDeskWidth } from '../../ui/theme';
import { MissingRecordScreen } from './MissingRecordScreen';
import { useAdminSections, type AdminSection, type AdminSectionProps } from './sections';
import { adminStrings } from './strings';

export function AdminScreen({ route, navigation: tab }: TabProps<'Admin'>): ReactElement {
  const navigation = useAppNavigation();
  const strings = useStrings(adminStrings);
  const sections = useAdminSections();
  const isDeskWidth = useIsDeskWidth();
  const { section: selectedName = 'users' } = route.params ?? {};

  function selectSection(section: string): void {
    if (isDeskWidth) tab.setParams({ section });
    else navigation.navigate('AdminSection', { section });
  }

  const menu = (
    <Screen title={strings.heading} hasOwnScrolling>
      <ScrollView>
        {sections.map((section) => (
          <MenuRow
            key={section.name}
            section={section}
            isSelected={isDeskWidth && section.name === selectedName}
            onPress={() => selectSection(section.name)}
          />
        ))}
      </ScrollView>
    </Screen>
  );
  return <SplitView list={menu} detail={<SectionContent name={selectedName} />} />;
}

export function AdminSectionScreen({ route }: ScreenProps<'AdminSection'>): ReactElement {
  const navigation = useAppNavigation();
  return <SectionContent name={route.params.section} onBack={() => navigation.goBack()} />;
}

function SectionContent({ name, onBack }: AdminSectionProps & { name: string }): ReactElement {
  const section = useAdminSections().find((candidate) => candidate.name === name);
  return section ? <section.component onBack={onBack} /> : <MissingRecordScreen />;
}

interface MenuRowProps {
  section: AdminSection;
  isSelected: boolean;
  onPress: () => void;
}

function MenuRow({ section, ...rowProps }: MenuRowProps): ReactElement {
  const { title, summary } = useStrings(section.strings);
  const badge = section.badge && <section.badge />;
  return (
    <ListRow {...rowProps} icon={section.icon} title={title} subtitle={summary} accessory={badge} />
  );
}
