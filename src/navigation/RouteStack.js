import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

const Stack = createStackNavigator();

/** `routes` maps each route name to a screen, or to `{ screen, options }`. The first one opens. */
export function RouteStack({ routes }) {
  const screenOptions = {
    headerShown: false,
    cardStyle: { flex: 1 },
    // With `none`, the covered screen loses its layout, and its lists then render every row.
    ...(useReducedMotion() && { animation: 'fade' }),
  };
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      {Object.entries(routes).map(([name, route]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={route.screen ?? route}
          options={route.options}
        />
      ))}
    </Stack.Navigator>
  );
}
