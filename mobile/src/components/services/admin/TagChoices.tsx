import { tagLabel } from '@campus/contract/people';
import { useState, type ReactNode } from 'react';
import Chip from '@/components/ui/Chip';
import ChipRow from '@/components/ui/ChipRow';
import SearchField from '@/components/ui/SearchField';
import Text from '@/components/ui/Text';

interface Props {
  title: string;
  tags: [tag: string, people: number][];
  chosen: string[];
  onToggle: (tag: string) => void;
}

const SHOWN = 12;

/** One kind of tag. A long list, as of majors, shows its chosen tags and is searched for the rest. */
export default function TagChoices({ title, tags, chosen, onToggle }: Props): ReactNode {
  const [typed, setTyped] = useState('');
  const sought = typed.trim().toLowerCase();
  const found = tags
    .filter(([tag]) => tagLabel(tag).toLowerCase().includes(sought))
    .slice(0, SHOWN);
  if (!tags.length) return null;
  return (
    <>
      <Text variant="overline">{title}</Text>
      {tags.length > SHOWN && (
        <SearchField label={`Search all ${tags.length}`} value={typed} onChangeText={setTyped} />
      )}
      <ChipRow wrap flush role="group" aria-label={title}>
        {tags
          .filter(entry => found.includes(entry) || chosen.includes(entry[0]))
          .map(([tag, people]) => (
            <Chip
              key={tag}
              role="checkbox"
              label={`${tagLabel(tag)} (${people.toLocaleString('en')})`}
              selected={chosen.includes(tag)}
              onPress={() => onToggle(tag)}
            />
          ))}
      </ChipRow>
    </>
  );
}
