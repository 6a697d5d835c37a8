// Like the real module, it throws on deleting a missing file and on moving onto an existing one.
const contentsByUri = new Map();

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }

  get exists() {
    return contentsByUri.has(this.uri);
  }

  delete() {
    if (!contentsByUri.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }
}

class Directory extends Entry {
  create() {}
}

class File extends Entry {
  get size() {
    return contentsByUri.get(this.uri)?.length ?? 0;
  }

  write(content) {
    contentsByUri.set(this.uri, content);
  }

  async text() {
    return contentsByUri.get(this.uri);
  }

  async move(destination) {
    if (destination.exists) throw new Error(`${destination.uri} already exists`);
    destination.write(await this.text());
    this.delete();
  }
}

module.exports = { contentsByUri, Directory, File, Paths: { cache: 'file:///cache' } };
