import {MaterialIcons} from '@react-native-vector-icons/material-icons/static';
import {useTheme} from '../styles/theming';

export default function Icon({name, tone = 'accent', size = 24}) {
  const theme = useTheme();
  return (
    <MaterialIcons aria-hidden name={name} size={size} color={theme[tone]} />
  );
}
