import Svg, {Circle, G, Path} from 'react-native-svg';
import {Icon} from '../../components/Icon';
import {useTheme, type ColorName} from '../../helpers/theme';
import type {Account} from '../../store/account';

interface ProviderLogoProps {
  provider: Account['provider'];
  size: number;
  color?: ColorName;
}

/** Google requires its logo in its own four colours. */
function GoogleLogo({size}: {size: number}) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <G fill="none" strokeWidth={9}>
        <Path stroke="#EA4335" d="M36.3 10.9A18 18 0 0 0 7.8 16.2" />
        <Path stroke="#FBBC05" d="M7.9 15.9A18 18 0 0 0 7.9 32.1" />
        <Path stroke="#34A853" d="M7.8 31.8A18 18 0 0 0 35.7 37.7" />
        <Path stroke="#4285F4" d="M35.5 37.9A18 18 0 0 0 42 24.2H24" />
      </G>
    </Svg>
  );
}

export function ProviderLogo({
  provider,
  size,
  color = 'text',
}: ProviderLogoProps) {
  const stroke = useTheme()[color];
  switch (provider) {
    case 'apple':
      return <Icon name="apple" isFilled size={size} color={color} />;
    case 'google':
      return <GoogleLogo size={size} />;
    case 'email':
      return <Icon name="mail" size={size} color={color} />;
    case 'discogs':
      return (
        <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
          <G
            fill="none"
            stroke={stroke}
            strokeWidth={1.8}
            strokeLinecap="round">
            <Circle cx={12} cy={12} r={10} />
            <Circle cx={12} cy={12} r={2.6} />
            <Path d="M5.6 12A6.4 6.4 0 0 1 12 5.6M18.4 12A6.4 6.4 0 0 1 12 18.4" />
          </G>
        </Svg>
      );
  }
}
