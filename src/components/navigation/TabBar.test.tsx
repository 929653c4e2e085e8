import { fireEvent, render, screen } from '@testing-library/react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { TabBar } from './TabBar';

const TABS = [
  { key: 'review', label: 'Review', icon: MapPin, badgeCount: 7 },
  { key: 'checkIn', label: 'Check-in', icon: MapPin },
];

test("includes the badge count in the tab's accessible name", () => {
  render(<TabBar tabs={TABS} activeKey="review" onSelect={jest.fn()} />);

  expect(screen.getByRole('tab', { name: 'Review, 7 new' })).toBeSelected();
});

test('pressing the disc selects its tab', () => {
  const onSelect = jest.fn();
  const disc = { key: 'checkIn', label: 'Out', isCheckedIn: true };
  render(
    <TabBar tabs={TABS} activeKey="review" onSelect={onSelect} disc={disc} />,
  );

  fireEvent.press(screen.getByText('Out'));

  expect(onSelect).toHaveBeenCalledWith('checkIn');
});
