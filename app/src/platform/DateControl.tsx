import { dayToLocalDate, localDateToDay, wallClock } from '@attendance/core/rules';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { ActionButton } from '../components/kit/ActionButton';
import { FieldButton } from '../components/kit/FieldButton';
import { openSheet } from '../stores/sheets';
import { usePalette } from '../theme/usePalette';
import { useDateTexts } from '../hooks/useDateTexts';
import type { DateControlProps } from './types';

type Mode = DateControlProps['mode'];

interface PickerSetup {
  toDate(value: string): Date;
  fromDate(date: Date): string;
  timeZoneName?: string;
}

// Times are picked in UTC, where no clock change skips or repeats one.
const PICKERS: Record<Mode, PickerSetup> = {
  date: { toDate: (day) => (day ? dayToLocalDate(day) : new Date()), fromDate: localDateToDay },
  time: {
    toDate: (time) => new Date(`2001-01-01T${time || '12:00'}:00Z`),
    fromDate: (date) => wallClock(date, 'UTC').time,
    timeZoneName: 'UTC',
  },
};

function Wheel({ mode, start, onDone }: { mode: Mode; start: Date; onDone(date: Date): void }): ReactNode {
  const { t } = useTranslation();
  const { locale } = useDateTexts();
  const { dark } = usePalette();
  const [date, setDate] = useState(start);
  return (
    <>
      <DateTimePicker
        testID="date-wheel"
        mode={mode}
        display="spinner"
        value={date}
        timeZoneName={PICKERS[mode].timeZoneName}
        locale={locale}
        themeVariant={dark ? 'dark' : 'light'}
        onValueChange={(_, picked) => setDate(picked)}
        style={{ alignSelf: 'center' }}
      />
      <ActionButton label={t('common.done')} onPress={() => onDone(date)} />
    </>
  );
}

export function DateControl({ mode, label, value, onChange, invalid, startAt }: DateControlProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDateTexts();
  const { toDate, fromDate, timeZoneName } = PICKERS[mode];

  const pick = (): void => {
    Keyboard.dismiss();
    const start = toDate(value || (startAt ?? ''));
    if (Platform.OS === 'android') {
      const onValueChange = (_: unknown, date: Date): void => onChange(fromDate(date));
      DateTimePickerAndroid.open({ mode, value: start, timeZoneName, is24Hour: true, onValueChange });
      return;
    }
    openSheet(label, (close) => (
      <Wheel
        mode={mode}
        start={start}
        onDone={(date) => {
          onChange(fromDate(date));
          close();
        }}
      />
    ));
  };

  return (
    <FieldButton
      label={label}
      icon={mode === 'date' ? 'calendar' : 'clock-outline'}
      text={value && mode === 'date' ? dates.dayWithYear(value) : value}
      placeholder={t('common.choose')}
      invalid={invalid}
      onPress={pick}
    />
  );
}
