import { Text } from 'react-native';
import { createScaledComponent } from './createScaledComponent';

export default createScaledComponent(Text);
