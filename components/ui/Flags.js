import Badge from './Badge';

/** An amber badge for each text, to stand inside a Line. */
export default function Flags({ texts }) {
  return texts.map((text) => <Badge key={text} tone="amber" label={text} />);
}
