import { Arch } from '@/components/brand/Arch';
import { Tile } from '@/components/ui/Tile';

const ARCH_WIDTH = 18;

export const MosqueTile = () => (
  <Tile>
    <Arch width={ARCH_WIDTH} stroke="primary" />
  </Tile>
);
