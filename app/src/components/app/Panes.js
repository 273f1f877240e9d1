import { Column, Columns } from '../kit';

/** In a wide window `aside` stands to the right of the children, and on a phone under them. */
export const Panes = ({ aside, children }) => (
  <Columns>
    <Column share={3}>{children}</Column>
    <Column share={2}>{aside}</Column>
  </Columns>
);
