// Like the real module, it throws on reading or deleting a missing file, on moving onto an existing
// one, and on writing to a full disk.
const contentsByUri = new Map();
const disk = { isFull: false };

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
    return this.exists ? Buffer.byteLength(contentsByUri.get(this.uri)) : 0;
  }

  write(content) {
    if (disk.isFull) throw new Error('No space left on device');
    contentsByUri.set(this.uri, content);
  }

  async text() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return contentsByUri.get(this.uri);
  }

  async base64() {
    return Buffer.from(await this.text()).toString('base64');
  }

  moveSync(destination) {
    if (destination.exists) throw new Error(`${destination.uri} already exists`);
    const content = contentsByUri.get(this.uri);
    this.delete();
    contentsByUri.set(destination.uri, content);
    this.uri = destination.uri;
  }

  async move(destination) {
    this.moveSync(destination);
  }
}

module.exports = { contentsByUri, disk, Directory, File, Paths: { cache: 'file:///cache' } };
