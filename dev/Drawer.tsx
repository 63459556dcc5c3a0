import { useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { IconButton } from '../src/components/Button';
import { Panel, Section } from '../src/components/Section';
import { Txt } from '../src/components/Txt';
import { LockScreenPanel } from './class/LockScreenPanel';
import { CompanionsPanel } from './companions/CompanionsPanel';
import { DemoMusicRow } from './library/DemoMusicRow';
import { DemoReleaseRow } from './release/DemoReleaseRow';

export function Drawer() {
  const [open, setOpen] = useState(false);
  if (!open) {
    // Narrow enough to stay inside the page's margin.
    return (
      <Pressable
        role="button"
        aria-label="Open dev drawer"
        onPress={() => setOpen(true)}
        className="absolute right-0 top-1/3 h-14 w-[15px] items-center justify-center rounded-l-md bg-raised active:opacity-60"
      >
        <Txt look="custom" color="muted" className="w-8 -rotate-90 text-center text-[10px] font-extrabold">
          DEV
        </Txt>
      </Pressable>
    );
  }
  return (
    <View
      role="complementary"
      aria-label="Dev drawer"
      className="absolute bottom-0 right-0 top-0 w-[340px] max-w-full border-l border-edge bg-page"
    >
      <View className="flex-row items-center py-2 pl-4 pr-1">
        <Txt look="heading" className="flex-1">
          Dev drawer
        </Txt>
        <IconButton label="Close dev drawer" icon="close" onPress={() => setOpen(false)} />
      </View>
      <ScrollView contentContainerClassName="gap-6 px-4 pb-6">
        <Section label="Demo content">
          <Panel>
            <DemoMusicRow />
            <DemoReleaseRow />
          </Panel>
        </Section>
        <LockScreenPanel />
        <CompanionsPanel />
      </ScrollView>
    </View>
  );
}
