import Badge from './Badge';

/** An amber badge for each text, to stand inside a Inline. */
export default function Flags({ texts }) {
  return texts.map((text) => <Badge key={text} tone="amber" label={text} />);
}
