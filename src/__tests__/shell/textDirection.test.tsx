import { render, screen } from '@testing-library/react-native';
import { I18nManager, Platform } from 'react-native';

import { TextField, Typography } from '@/components/ui';

const RTL_STYLE = { writingDirection: 'rtl', textAlign: 'right' };

afterEach(() => jest.restoreAllMocks());

describe('Typography', () => {
  test.each(['לקנות חלב', 'شراء الحليب', '3 ביצים', '🥛 «خرید شیر»', 'לשלוח PDF'])(
    'right-aligns %s',
    (text) => {
      render(<Typography>{text}</Typography>);
      expect(screen.getByText(text)).toHaveStyle(RTL_STYLE);
    },
  );

  test.each(['Buy milk', 'Call שרה', '牛乳を買う', '10:00'])('keeps the default alignment of %s', (text) => {
    render(<Typography>{text}</Typography>);
    expect(screen.getByText(text)).not.toHaveStyle({ textAlign: 'right' });
  });

  test('reads the first letter from nested text', () => {
    render(
      <Typography testID="outer">
        {1}. <Typography>חלב</Typography> 2%
      </Typography>,
    );
    expect(screen.getByTestId('outer')).toHaveStyle(RTL_STYLE);
  });

  test('keeps centred text centred', () => {
    render(<Typography isCentered>חלב</Typography>);
    expect(screen.getByText('חלב')).toHaveStyle({ writingDirection: 'rtl', textAlign: 'center' });
  });

  test('asks for the opposite side in a right-to-left layout, which swaps the sides', () => {
    jest.replaceProperty(I18nManager, 'isRTL', true);
    render(<Typography>חלב</Typography>);
    expect(screen.getByText('חלב')).toHaveStyle({ textAlign: 'left' });
  });
});

describe('TextField', () => {
  test.each(['value', 'defaultValue'])('right-aligns a Hebrew %s on iOS', (propName) => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    render(<TextField label="Title" {...{ [propName]: 'חלב' }} />);
    expect(screen.getByLabelText('Title')).toHaveStyle(RTL_STYLE);
  });

  test('leaves the alignment to the native input on Android', () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    render(<TextField label="Title" value="חלב" />);
    expect(screen.getByLabelText('Title')).not.toHaveStyle({ textAlign: 'right' });
  });
});
