import { View } from 'react-native';
import { Field } from '../../components/Field';
import type { ReleaseName } from '../../types/release';

export function NameFields({ name, onChange }: { name: ReleaseName; onChange: (name: ReleaseName) => void }) {
  const { program, number } = name;
  return (
    <View className="flex-row gap-2">
      <View className="flex-[3]">
        <Field
          label="Program"
          value={program}
          autoCorrect={false}
          onChangeText={(text) => onChange({ program: text, number })}
        />
      </View>
      <View className="flex-[2]">
        <Field
          label="Number"
          value={number}
          autoCorrect={false}
          onChangeText={(text) => onChange({ program, number: text })}
        />
      </View>
    </View>
  );
}
