import { Card } from '../Card.js';
import { PersonBadges } from './PersonBadges.js';
import { PersonHeading } from './PersonHeading.js';

export function PersonCard({ person, ...cardProps }) {
  return (
    <Card {...cardProps}>
      <PersonHeading person={person}>
        <PersonBadges person={person} className="pt-1.5" />
      </PersonHeading>
    </Card>
  );
}
