# Prettier would take the asterisks of drops such as G*5b for emphasis, and rewrite them.
requirePragma: true
