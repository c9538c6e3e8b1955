import type { KeepAwakeService } from "@/services/keepAwake";

export class FakeKeepAwake implements KeepAwakeService {
  tags = new Set<string>();

  acquire(tag: string) {
    this.tags.add(tag);
    return () => void this.tags.delete(tag);
  }
}
