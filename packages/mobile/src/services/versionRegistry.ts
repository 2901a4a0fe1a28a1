// Remembers the newest version of each entity seen in any response or event, so
// that a slow response or a late event never undoes a newer one.

interface Versioned {
  id: string;
  version: number;
}

export class VersionRegistry {
  private readonly entityById = new Map<string, Versioned>();

  /** Records `entity`, and returns it with the fields of any newer version. */
  resolveLatest<Entity extends Versioned>(entity: Entity): Entity {
    const knownEntity = this.entityById.get(entity.id);
    if (knownEntity && knownEntity.version > entity.version) {
      return { ...entity, ...knownEntity };
    }
    this.entityById.set(entity.id, entity);
    return entity;
  }
}
