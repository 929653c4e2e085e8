import { useNavigation } from '@react-navigation/native';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterButton } from '../../components/buttons/FilterButton';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useStoreSelector } from '../../hooks/store';
import { selectSiteColleagues } from '../../redux/selectors/attendance';

export function PersonHoursButton(): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const members = useStoreSelector(selectSiteColleagues);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <FilterButton
        label={t('attendance.day.byPerson')}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('attendance.day.choosePerson')}
        options={members.map(({ id, name, active }) => ({
          value: id,
          label: name,
          description: active ? undefined : t('attendance.day.deactivated'),
        }))}
        value={null}
        onSelect={memberId => navigation.navigate('MemberHours', { memberId })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
