import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components';

export function EnterResultButton({ match, ...buttonProps }) {
  const navigation = useNavigation();
  return (
    <Button
      size="medium"
      onPress={() => navigation.navigate('EnterResult', { matchId: match.id })}
      {...buttonProps}
    />
  );
}
