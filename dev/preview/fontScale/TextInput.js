import { TextInput } from 'react-native';
import { createScaledComponent } from './createScaledComponent';

export default createScaledComponent(TextInput);
